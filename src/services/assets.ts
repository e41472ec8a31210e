import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The bytes of a file that is bundled with the app. */
export async function readAsset(moduleId: number): Promise<ArrayBuffer> {
  const { uri, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  return (Platform.OS === 'web' ? await fetch(uri) : new File(localUri ?? uri)).arrayBuffer();
}
