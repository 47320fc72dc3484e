export const TRADER = {
  id: 'partner',
  displayName: 'Ana',
  avatarId: 'moss',
  languages: ['en'],
  lastActiveAt: '2027-01-08T12:00:00Z',
  completedCount: 0,
}

const give = { listingId: 'give', cardId: 'A1-003', language: 'en' }
/** A card of an expansion that the device has not downloaded. */
const get = { listingId: 'get', cardId: 'Z9-001', language: 'en' }

export const MATCH = { trader: TRADER, give, get, isNew: false }

export const LISTING = {
  id: 'give',
  cardId: 'A1-003',
  kind: 'offer',
  language: 'en',
  quantity: 1,
  reservedCount: 0,
  active: true,
}

export const PROPOSAL = {
  id: '00000000-0000-4000-8000-000000000001',
  state: 'accepted',
  role: 'sender',
  partner: TRADER,
  partnerFriendId: '0011222233334444',
  give,
  get,
  actions: ['complete'],
  problem: null,
  isUnread: false,
  updatedAt: '2027-01-08T12:00:00Z',
  expiresAt: '2027-01-22T12:00:00Z',
}
