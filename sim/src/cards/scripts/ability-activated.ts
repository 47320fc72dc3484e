import {
  ability,
  anyNumberOfTimes,
  chooseBranch,
  chosen,
  compare,
  copySupporter,
  countCards,
  cureRandom,
  discardRandomEnergy,
  discardTopCards,
  drawCards,
  exists,
  heal,
  hurt,
  ifDone,
  inflict,
  inflictRandom,
  lookAtDeck,
  moveDamage,
  moveFromOwnHand,
  ofType,
  oncePerTurn,
  onHeads,
  opponentActive,
  opponentBench,
  opponentPokemon,
  ownActive,
  ownBench,
  ownPokemon,
  pickOne,
  removeFromPlay,
  removeTools,
  rentCard,
  requireThat,
  revealRandomCard,
  searchDeck,
  self,
  selfIsActive,
  selfIsBenched,
  switchIn,
  switchOut,
  where,
  withEnergy,
} from '../../language/index.ts'

export const poisonFromActiveSpot = ability('A1-177', [], () =>
  oncePerTurn(requireThat(selfIsActive), inflict(opponentActive, 'poisoned')),
)

export const forceSwitchFromActiveSpot = ability('B3-037', [], () =>
  oncePerTurn(requireThat(selfIsActive), switchOut(opponentActive)),
)

export const hurtAnyOpponent = ability('A1-089', ['damage'], ({ damage }) =>
  oncePerTurn(hurt(pickOne(opponentPokemon), damage)),
)

export const healActiveEachTurn = ability('B1-121', ['amount'], ({ amount }) => oncePerTurn(heal(ownActive, amount)))

export const switchTypedActive = ability('B1-073', ['type'], ({ type }) =>
  oncePerTurn(switchOut(ofType(ownActive, type))),
)

export const healAllEachTurn = ability('A1-007', ['amount'], ({ amount }) => oncePerTurn(heal(ownPokemon, amount)))

export const healTypeEachTurn = ability('A3-048', ['amount', 'type'], ({ amount, type }) =>
  oncePerTurn(heal(ofType(ownPokemon, type), amount)),
)

export const healOneFromActiveSpot = ability('A4-083', ['amount'], ({ amount }) =>
  oncePerTurn(requireThat(selfIsActive), heal(pickOne(ownPokemon), amount)),
)

export const healOneWithTool = ability('B3b-030', ['amount'], ({ amount }) =>
  oncePerTurn(requireThat(exists(self, { tool: {} })), heal(pickOne(ownPokemon), amount)),
)

export const healExForRandomEnergy = ability('B2a-009', ['amount', 'count'], ({ amount, count }) =>
  oncePerTurn(
    heal(pickOne(withEnergy(where(ownPokemon, { isEx: true }))), amount),
    ifDone(discardRandomEnergy(chosen, count)),
  ),
)

export const cureActiveAtRandom = ability('B3-128', [], () => oncePerTurn(cureRandom(ownActive)))

export const absorbAllDamage = ability('A2-072', [], () =>
  anyNumberOfTimes(moveDamage(pickOne(where(ownPokemon, { exceptSelf: true })), self, 'all')),
)

export const absorbActiveDamageFromBench = ability('B3-073', ['amount'], ({ amount }) =>
  oncePerTurn(requireThat(selfIsBenched), moveDamage(ownActive, self, amount)),
)

export const hurtActiveWithNamed = ability('A2a-050', ['names', 'damage'], ({ names, damage }) =>
  oncePerTurn(requireThat(exists(ownPokemon, { names })), hurt(opponentActive, damage)),
)

export const flipForSleepEachTurn = ability('A1-125', [], () => oncePerTurn(onHeads(inflict(opponentActive, 'asleep'))))

export const flipForPoisonEachTurn = ability('A2b-051', [], () =>
  oncePerTurn(onHeads(inflict(opponentActive, 'poisoned'))),
)

export const burnEachTurn = ability('A4-029', [], () => oncePerTurn(inflict(opponentActive, 'burned')))

export const confuseFromActiveSpot = ability('B3-066', [], () =>
  oncePerTurn(requireThat(selfIsActive), inflict(opponentActive, 'confused')),
)

export const inflictRandomConditionEachTurn = ability('B4-005', [1], () =>
  oncePerTurn(inflictRandom(opponentActive, ['poisoned', 'burned', 'confused'])),
)

export const switchInBasicFromActiveSpot = ability('A1-020', [], () =>
  oncePerTurn(requireThat(selfIsActive), switchIn(pickOne(where(opponentBench, { stage: 'basic' })))),
)

export const switchInDamagedFromActiveSpot = ability('A4-112', [], () =>
  oncePerTurn(requireThat(selfIsActive), switchIn(pickOne(where(opponentBench, { isDamaged: true })))),
)

export const flipToSwitchInOpponent = ability('B1-027', [], () =>
  oncePerTurn(onHeads(switchIn(pickOne(opponentBench)))),
)

export const forceSwitchEachTurn = ability('A1-188', [], () => oncePerTurn(switchOut(opponentActive)))

export const forceBasicSwitchEachTurn = ability('B2-133', [], () =>
  oncePerTurn(switchOut(where(opponentActive, { stage: 'basic' }))),
)

export const switchSelfIn = ability('A3-122', [], () => oncePerTurn(requireThat(selfIsBenched), switchIn(self)))

export const switchUltraBeasts = ability('A3a-062', [], () =>
  oncePerTurn(
    requireThat(exists(ownActive, { tag: 'ultra-beast' })),
    switchIn(pickOne(where(ownBench, { tag: 'ultra-beast' }))),
  ),
)

export const discardToolsAndSelf = ability('B1-120', [], () =>
  oncePerTurn(
    requireThat(selfIsBenched),
    removeTools(opponentActive, 'discard'),
    ifDone(removeFromPlay(self, 'discard')),
  ),
)

export const drawFromActiveSpot = ability('B4a-026', ['count'], ({ count }) =>
  oncePerTurn(requireThat(selfIsActive), drawCards(count)),
)

export const discardToDraw = ability('A2-123', ['count'], ({ count }) =>
  oncePerTurn(
    requireThat(compare(countCards('own', 'deck'), 'atLeast', 1)),
    moveFromOwnHand('discard', 1),
    ifDone(drawCards(count)),
  ),
)

export const searchPokemonEachTurn = ability('A3a-027', ['count'], ({ count }) =>
  oncePerTurn(searchDeck({ kind: 'pokemon' }, count)),
)

export const searchToolEachTurn = ability('A3b-059', ['count'], ({ count }) =>
  oncePerTurn(searchDeck({ kind: 'tool' }, count)),
)

export const rentCardEachTurn = ability('C1-015', ['names'], ({ names }) => oncePerTurn(...names.map(rentCard)))

export const discardOpponentTopCardEachTurn = ability('B1-043', [], () => oncePerTurn(discardTopCards('opponent', 1)))

export const lookAtOwnTopCard = ability('A1-209', [], () => oncePerTurn(lookAtDeck('own', 1)))

export const lookAtEitherTopCard = ability('A2a-034', [], () =>
  oncePerTurn(chooseBranch(lookAtDeck('own', 1), lookAtDeck('opponent', 1))),
)

export const lookAtRandomOpponentCard = ability('B4a-062', [], () => oncePerTurn(revealRandomCard))

export const copySupporterFromActiveSpot = ability('B2-130', [], () =>
  oncePerTurn(requireThat(selfIsActive), copySupporter('hand')),
)
