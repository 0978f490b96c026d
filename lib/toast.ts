import Toast from 'react-native-toast-message';

export const showToast = (text: string) => Toast.show({ text1: text, visibilityTime: 2800 });
