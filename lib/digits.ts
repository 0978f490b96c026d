/** For a field that takes only digits, however they were typed or pasted: "１２３ 456" is "123456". */
export const digitsIn = (text: string) => text.normalize('NFKC').replace(/\D/g, '');
