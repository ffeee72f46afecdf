import { Switch } from 'react-native-paper';
import SettingRow from './SettingRow';

export default function SwitchRow({ label, value, onChange }) {
  return (
    <SettingRow label={label}>
      <Switch
        aria-label={label}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
      />
    </SettingRow>
  );
}
