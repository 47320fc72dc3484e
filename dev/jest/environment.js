import { runInContext } from 'node:vm'
import { TestEnvironment } from 'jest-environment-node'

/** Globals that no test replaces. */
const CONSTANT_GLOBALS = ['Array', 'Int32Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String', 'Symbol']

/**
 * In a `vm` context, every read of a global calls into C++, whereas V8 inlines a constant. Jest's own
 * `sandboxInjectedGlobals` does not apply to ES modules.
 */
export default class ConstantGlobalsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    runInContext(`const { ${CONSTANT_GLOBALS.join()} } = globalThis`, this.getVmContext())
  }
}
