import type { Card, CardEffect } from '@deck/domain/cards'
import { SCRIPTS } from '@deck/sim/cards'

function selectEffect(own: CardEffect, other: CardEffect | null | undefined): CardEffect {
  const hasOwnScript = own.script !== null && SCRIPTS.has(own.script)
  return !hasOwnScript && other?.script ? other : own
}

/** Returns `card` with each effect that has no script replaced by the scripted effect of `source`. */
export function adoptScripts(card: Card, source: Card): Card {
  return {
    ...card,
    attacks: card.attacks.map((attack, index) => ({
      ...attack,
      effect: attack.effect && selectEffect(attack.effect, source.attacks[index]?.effect),
    })),
    ability: card.ability && { ...card.ability, effect: selectEffect(card.ability.effect, source.ability?.effect) },
    effect: card.effect && selectEffect(card.effect, source.effect),
  }
}
