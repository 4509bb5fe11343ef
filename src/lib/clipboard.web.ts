// expo-clipboard reports success in a browser that refused the copy.
export { default as copyText } from 'copy-to-clipboard';
