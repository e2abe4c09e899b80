export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}
