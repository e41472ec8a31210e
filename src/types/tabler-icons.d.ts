// Icons are imported one by one to keep 6,000 modules out of the bundle. Those paths ship no types.
declare module '@tabler/icons-react-native/*' {
  import type { Icon } from '@tabler/icons-react-native';

  const icon: Icon;
  export default icon;
}
