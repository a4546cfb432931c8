export function createRandomText(alphabet, length) {
  const pickCharacter = () => alphabet[Math.floor(Math.random() * alphabet.length)];
  return Array.from({ length }, pickCharacter).join('');
}

export const createRandomId = () => createRandomText('0123456789abcdef', 24);
