export function createDraft(name) {
  return { name, cards: [{ cardId: 'A1-033', count: 2 }], energyTypes: ['fire'] }
}
