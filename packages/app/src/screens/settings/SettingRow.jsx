import { useRadio, useWatch } from '../useRadio.js';

/** Binds the row `As` to the setting `name`, or to one `part` of it. */
export const SettingRow = ({ As, name, part, ...row }) => {
  const { changeSettings } = useRadio();
  const value = useWatch('settings', all =>
    part ? all[name][part] : all[name]
  );
  const change = next =>
    changeSettings(all => ({
      [name]: part ? { ...all[name], [part]: next } : next
    }));
  return <As {...row} testID={part ?? name} value={value} onChange={change} />;
};
