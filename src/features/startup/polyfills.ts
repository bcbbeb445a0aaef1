// The CommonJS entry of three, which @react-three/fiber/native requires, calls process.emitWarning as it loads.
// React Native's `process` lacks that function.
process.emitWarning ??= (): void => {};
