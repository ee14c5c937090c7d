import { useEffect, useState } from 'react';

import { Buttons } from './Buttons.jsx';

const LOGIN_NOTES = {
  quick: 'registers, answers at once',
  radio: 'stock radio mode',
  phone: 'stock phone mode, rings 10 s'
};

const useReport = server => {
  const [report, setReport] = useState(null);
  useEffect(() => {
    const timer = setInterval(() => server.call('report').then(setReport), 250);
    return () => clearInterval(timer);
  }, [server]);
  return report;
};

export const StandInPanels = ({ bench: { server, readyMade } }) => {
  const { accounts } = readyMade;
  const { node, bridge } = useReport(server) ?? {};
  const run =
    (...command) =>
    () =>
      server.call(...command);
  if (!node) return null;

  return (
    <>
      <section>
        <h2>
          Stand-in node 1999{' '}
          <code>
            {accounts.quick.host}:{accounts.quick.port}
          </code>
        </h2>
        <table>
          <tbody>
            {Object.entries(LOGIN_NOTES).map(([login, note]) => (
              <tr key={login}>
                <td>
                  <code>{accounts[login].username}</code>
                </td>
                <td>
                  <code>{accounts[login].password}</code>
                </td>
                <td>{note}</td>
              </tr>
            ))}
          </tbody>
        </table>
        <Buttons
          entries={[
            ['Another station talks', run('talk')],
            ['Play a 1 kHz tone', run('tone')],
            ['Send text', run('text', 'QSY 2')],
            [
              'Link node 2345',
              on => server.call(on ? 'link' : 'unlink', '2345'),
              node.links.includes('2345')
            ],
            [
              'Reject logins',
              rejectLogins => server.call('setNode', { rejectLogins }),
              node.rejectLogins
            ],
            ['Drop the link', run('drop')]
          ]}
        />
        <p>
          {node.keyed ? <b>Keyed</b> : 'Unkeyed'} · calls {node.calls} · digits{' '}
          {node.digits.slice(-14) || 'none'}
        </p>
      </section>
      <section>
        <h2>
          Stand-in bridge{' '}
          <code>
            {accounts.bridge.host}:{accounts.bridge.port}
          </code>
        </h2>
        <Buttons
          entries={[
            ['N1CALL talks', run('bridgeTalk', false)],
            ['Private call', run('bridgeTalk', true)],
            ['Send a menu', run('bridgeMenu')]
          ]}
        />
        <p>
          {bridge.keyed ? <b>Keyed</b> : 'Unkeyed'} ·{' '}
          {bridge.joined ? 'joined' : 'no client'} · {bridge.mode}{' '}
          {bridge.talkgroup}
        </p>
      </section>
    </>
  );
};
