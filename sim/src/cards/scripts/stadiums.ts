import {
  allPokemon,
  drawCards,
  drawUntil,
  exchangeWithDeck,
  flipCoins,
  grant,
  hasHeads,
  heal,
  ifDone,
  modify,
  moveFromOwnHand,
  ofType,
  on,
  oncePerTurn,
  onHeads,
  opponentActive,
  ownPokemon,
  replaceZoneEnergy,
  searchDeck,
  stadium,
  when,
  where,
} from '../../language/index.ts'

export const refillHandAtTurnEnd = stadium('B2b-069', ['count'], ({ count }) => on('ownTurnEnd', drawUntil(count)))

export const healWithEnergyAtTurnEnd = stadium('B4-154', ['amount', 'energyType'], ({ amount, energyType }) =>
  on('ownTurnEnd', heal(where(ownPokemon, { energy: { type: energyType, atLeast: 1 } }), amount)),
)

export const boostEveryStage1 = stadium('B2-153', ['bonus'], ({ bonus }) =>
  modify(where(allPokemon, { stage: 'stage1' }), 'damageDealt', bonus, { against: opponentActive }),
)

export const boostEveryTypedAgainstEx = stadium('B3-154', ['type', 'bonus'], ({ type, bonus }) =>
  modify(ofType(allPokemon, type), 'damageDealt', bonus, { against: where(opponentActive, { isEx: true }) }),
)

export const raiseEveryBasicHp = stadium('B2-154', ['bonus'], ({ bonus }) =>
  modify(where(allPokemon, { stage: 'basic' }), 'hp', bonus),
)

export const offerNextEnergy = stadium('B4-155', [], () => oncePerTurn(replaceZoneEnergy))

export const offerTypedBasicSearch = stadium('B3-153', ['count', 'type'], ({ count, type }) =>
  oncePerTurn(searchDeck({ stage: 'basic', types: [type] }, count)),
)

export const reduceEveryTypedRetreat = stadium('B2-155', ['type', 'reduction'], ({ type, reduction }) =>
  modify(ofType(allPokemon, type), 'retreatCost', -reduction),
)

export const offerPokemonSearchOnHeads = stadium('B2a-093', [], () =>
  oncePerTurn(onHeads(searchDeck({ kind: 'pokemon' }, 1))),
)

export const offerDrawOnHeads = stadium('C1-131', ['count'], ({ count }) => oncePerTurn(onHeads(drawCards(count))))

export const offerRefillOnAllHeads = stadium('B4a-072', ['count', 'handCount'], ({ count, handCount }) =>
  oncePerTurn(flipCoins(count), when(hasHeads(count), drawUntil(handCount))),
)

export const offerDrawForBasic = stadium('B3a-074', ['count'], ({ count }) =>
  oncePerTurn(moveFromOwnHand('deck', 1, { stage: 'basic' }), ifDone(drawCards(count))),
)

export const offerToolExchange = stadium('B3b-069', [], () => oncePerTurn(exchangeWithDeck({}, { kind: 'tool' })))

export const doubleWeaknessExceptForMega = stadium('B3-155', [2], () =>
  grant(where(allPokemon, { isMega: false }), 'doubleWeakness'),
)
