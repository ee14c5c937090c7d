import { useState } from 'react';

import { Buttons } from './Buttons.jsx';

const SIDE_KEY = 230;
const PERMISSIONS = ['microphone', 'bluetooth', 'notifications'];

export const PhonePanel = ({
  bench: { phone, readyMade },
  state,
  sizes,
  size,
  onSize
}) => {
  const { network, denied } = state;
  const [action, setAction] = useState('org.example.PTT');
  const [keyDown, setKeyDown] = useState(false);

  const holdKey = down => {
    setKeyDown(down);
    phone.pressKey(SIDE_KEY, down);
  };

  const deny = name => on => {
    phone.set({
      denied: on ? [...denied, name] : denied.filter(other => other !== name)
    });
    // On a phone this happens in Settings, and the app looks again on return.
    phone.setForeground(state.foreground);
  };

  return (
    <section>
      <h2>Phone</h2>
      {state.generatedVoice && (
        <p className="note">No microphone: a generated voice stands in.</p>
      )}
      <Buttons
        entries={sizes.map(name => [name, () => onSize(name), name === size])}
      />
      <Buttons
        entries={[
          [
            'Airplane mode',
            on => phone.setNetwork({ ...network, online: !on }),
            !network.online
          ],
          [
            'Mobile data',
            on =>
              phone.setNetwork({ ...network, type: on ? 'cellular' : 'wifi' }),
            network.type === 'cellular'
          ],
          [
            'Lock the screen',
            on => phone.setForeground(!on),
            !state.foreground
          ],
          [
            'Phone call',
            on => phone.setInterruption(on ? 'began' : 'ended'),
            state.interruption === 'began'
          ],
          [
            'Headset',
            on => phone.setRoute(on ? 'bluetooth' : 'speaker'),
            state.route !== 'speaker'
          ],
          ['Hold the side key', holdKey, keyDown]
        ]}
      />
      <Buttons
        entries={PERMISSIONS.map(name => [
          `Deny ${name}`,
          deny(name),
          denied.includes(name)
        ])}
      />
      <div className="buttons">
        <input
          aria-label="Action to broadcast"
          value={action}
          onChange={({ target }) => setAction(target.value)}
        />
        <Buttons
          entries={[true, false].map(ptt => [
            `ptt=${ptt}`,
            () => phone.broadcast(action, { ptt })
          ])}
        />
      </div>
      <Buttons
        entries={[
          ['Fresh install', readyMade.freshInstall],
          ['Add the ready-made accounts', readyMade.install]
        ]}
      />
      <p>
        The space bar is PTT. Both stand-ins play your over back. The side key
        and the broadcasts work once set in Settings → Hardware PTT.
      </p>
    </section>
  );
};
