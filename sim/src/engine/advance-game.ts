import { STOP, stopEffect, WAIT } from './compiled-card.ts'
import { createFrame, getFrameContext, getInstructionIndex, getSourceCard } from './context.ts'
import { settleBoard } from './rules/knock-outs.ts'
import { continueRetreat } from './rules/retreat.ts'
import { endTurn, runCheckup, startTurn } from './rules/turns.ts'
import { Phase } from './state/flags.ts'
import type { Game } from './state/game.ts'

/** Runs the first queued effect until it ends or asks a question. */
function runEffect(game: Game): void {
  const context = getFrameContext(game.runningFrame)
  const { instructions } = game.cards[getSourceCard(context)]!
  let index = getInstructionIndex(game.runningFrame)
  for (;;) {
    const instruction = instructions[index]!
    // The most frequent instruction, so its call is worth saving.
    const distance = instruction === stopEffect ? STOP : instruction(game, context)
    if (distance === STOP) return game.dequeueFrame()
    if (distance === WAIT) break
    index += distance
  }
  game.runningFrame = createFrame(context, index)
}

function queueDeferredEffect(game: Game): void {
  game.enqueueFrame(game.deferredFrame)
  game.deferredFrame = 0
}

/** Does everything that needs no decision: queued effects, knock-outs and the steps between turns. */
export function advanceGame(game: Game): void {
  while (game.questionOptions === 0 && game.phase !== Phase.SetUp && game.phase !== Phase.Over) {
    if (game.hasQueuedEffect) runEffect(game)
    else if (game.phase === Phase.Retreat) continueRetreat(game)
    else if (!settleBoard(game) || game.phase === Phase.Main) return
    else if (game.deferredFrame !== 0) queueDeferredEffect(game)
    else if (game.phase === Phase.TurnEnd) endTurn(game)
    else if (game.phase === Phase.Checkup) runCheckup(game)
    else startTurn(game)
  }
}
