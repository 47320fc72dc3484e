import { afterDamage, attack, heal, self, switchOut } from '../../language/index.ts'

export const healSelf = attack('A1-004', ['amount'], ({ amount }) => afterDamage(heal(self, amount)))

export const switchSelfOut = attack('A4a-021', [], () => afterDamage(switchOut(self)))
