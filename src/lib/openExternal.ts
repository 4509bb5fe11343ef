import { Linking } from 'react-native';

/** The app's only outbound action: it hands a link to the system browser. */
export async function openExternal(url: string): Promise<void> {
  await Linking.openURL(url);
}
