// React Native's AbortSignal lacks this method, which ky calls before a retry.
AbortSignal.prototype.throwIfAborted ??= function throwIfAborted(this: AbortSignal) {
  if (this.aborted) throw this.reason ?? Object.assign(new Error('The operation was aborted'), { name: 'AbortError' })
}
