export * from './avatars.ts'
export * from './pro-status.ts'
export * from './profile-rules.ts'
export * from './sign-in-rules.ts'
