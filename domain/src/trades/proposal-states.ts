import { DAY_MS, HOUR_MS } from '../time/index.ts'

export const PROPOSAL_STATES = ['pending', 'accepted', 'declined', 'cancelled', 'completed', 'expired'] as const
export type ProposalState = (typeof PROPOSAL_STATES)[number]
const OPEN_PROPOSAL_STATES: readonly ProposalState[] = ['pending', 'accepted']

export const PROPOSAL_ACTIONS = ['accept', 'decline', 'cancel', 'complete'] as const
export type ProposalAction = (typeof PROPOSAL_ACTIONS)[number]

export const PROPOSAL_ROLES = ['sender', 'recipient'] as const
export type ProposalRole = (typeof PROPOSAL_ROLES)[number]

export const STATE_AFTER_ACTION = {
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
  complete: 'completed',
} as const satisfies Record<ProposalAction, ProposalState>

export const MAX_PENDING_PROPOSALS = 10
const CALL_OFF_DELAY_HOURS = 48
export const EXPIRY_DAYS = { pending: 7, accepted: 14 }

export interface ProposalTiming {
  state: ProposalState
  /** When the proposal entered `state`. */
  updatedAt: Date
  expiresAt: Date
}

export function isProposalOpen(state: ProposalState): boolean {
  return OPEN_PROPOSAL_STATES.includes(state)
}

export function getExpiryTime(state: keyof typeof EXPIRY_DAYS, now: Date): Date {
  return new Date(now.getTime() + EXPIRY_DAYS[state] * DAY_MS)
}

/** An open proposal is expired from `expiresAt` on, whether or not that has been stored yet. */
export function getCurrentState({ state, expiresAt }: ProposalTiming, now: Date): ProposalState {
  return isProposalOpen(state) && expiresAt <= now ? 'expired' : state
}

/** Returns the time from which either party may cancel an accepted trade. */
export function getCallOffTime(acceptedAt: Date): Date {
  return new Date(acceptedAt.getTime() + CALL_OFF_DELAY_HOURS * HOUR_MS)
}

export function listAllowedActions(proposal: ProposalTiming, role: ProposalRole, now: Date): ProposalAction[] {
  switch (getCurrentState(proposal, now)) {
    case 'pending':
      return role === 'recipient' ? ['accept', 'decline'] : ['cancel']
    case 'accepted':
      return now >= getCallOffTime(proposal.updatedAt) ? ['complete', 'cancel'] : ['complete']
    default:
      return []
  }
}
