import { POKEMON_TYPES } from '@deck/domain/cards'
import type { Comparison, Condition } from '../../language/index.ts'
import type { CompiledCost, Predicate, Query } from '../compiled-card.ts'
import { getController } from '../context.ts'
import { getCardOwner, internName, NONE, toTypeMask } from '../indices.ts'
import { countAttackUses } from '../rules/attacks.ts'
import { isFirstTurn } from '../rules/turns.ts'
import { TurnFlag } from '../state/flags.ts'
import { compileAmount } from './amounts.ts'
import { ALWAYS, getPlayer, toPlayerOffset } from './scope.ts'
import { compileExistenceTest } from './selectors.ts'

const COMPARISONS: Record<Comparison, (left: Query, right: Query) => Predicate> = {
  atLeast: (left, right) => (game, context) => left(game, context) >= right(game, context),
  atMost: (left, right) => (game, context) => left(game, context) <= right(game, context),
  equal: (left, right) => (game, context) => left(game, context) === right(game, context),
  greater: (left, right) => (game, context) => left(game, context) > right(game, context),
  less: (left, right) => (game, context) => left(game, context) < right(game, context),
}

export function requireBoth(left: Predicate, right: Predicate): Predicate {
  if (left === ALWAYS) return right
  if (right === ALWAYS) return left
  return (game, context) => left(game, context) && right(game, context)
}

export function requireEither(left: Predicate, right: Predicate): Predicate {
  return (game, context) => left(game, context) || right(game, context)
}

/** `attackCost` is the cost of the attack that `condition` belongs to, if any. */
export function compileCondition(condition: Condition, attackCost?: CompiledCost): Predicate {
  switch (condition.kind) {
    case 'exists':
      return compileExistenceTest(condition.pokemon)
    case 'compare':
      return COMPARISONS[condition.comparison](
        compileAmount(condition.left, attackCost),
        compileAmount(condition.right, attackCost),
      )
    case 'stadiumInPlay': {
      if (!condition.side) return (game) => game.stadium !== NONE
      const playerOffset = toPlayerOffset(condition.side)
      return (game, context) => game.stadium !== NONE && getCardOwner(game.stadium) === getPlayer(context, playerOffset)
    }
    case 'firstTurn':
      return (game, context) => isFirstTurn(game) && game.turnPlayer === getController(context)
    case 'supporterPlayed':
      return (game) => game.hasTurnFlag(TurnFlag.PlayedSupporter)
    case 'knockedOutLastTurn': {
      const typeMask = toTypeMask(condition.type ? [condition.type] : POKEMON_TYPES)
      return (game, context) => (game.getKnockedOutTypes(getController(context)) & typeMask) !== 0
    }
    case 'attackUsedLastTurn': {
      const nameId = internName(condition.attackName)
      return (game) => countAttackUses(game, nameId, 1) > 0
    }
    case 'not': {
      const holds = compileCondition(condition.condition, attackCost)
      return (game, context) => !holds(game, context)
    }
    case 'allOf':
    case 'anyOf':
      return condition.conditions
        .map((operand) => compileCondition(operand, attackCost))
        .reduce(condition.kind === 'allOf' ? requireBoth : requireEither)
  }
}
