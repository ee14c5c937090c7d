import { finding, remark } from './finding.js';

export const BRIDGE = { protocol: 'usrp', usrpPeer: 'bridge' };

// What the files hold until someone edits them.
const STOCK_GATEWAY_ID = '1234567';
const STOCK_SUBSCRIBER_ID = '3112000';
const STOCK_HOST = '1.2.3.4';

const unlessStock = (value, stock) => (value === stock ? undefined : value);

/** The bridge's own file, so its receive port is the one that we send to. */
export const readAnalogBridge = sections => {
  const named = name => sections.find(({ id }) => id === name)?.settings;
  // Other sections use the same keys, for ports that are not ours.
  const usrp = named('usrp') ?? named('');
  if (!usrp.has('rxport') && !usrp.has('txport')) {
    return named('ambe_audio') || named('dv3000')
      ? [
          remark(
            "These are the bridge's inner ports. Paste the [USRP] section of Analog_Bridge.ini."
          )
        ]
      : [];
  }
  const dmrId = unlessStock(
    named('ambe_audio')?.get('gatewaydmrid'),
    STOCK_GATEWAY_ID
  );
  return [
    finding(
      {
        ...BRIDGE,
        port: usrp.get('rxport'),
        usrpRxPort: usrp.get('txport'),
        dmrId
      },
      "Read as the [USRP] section of Analog_Bridge.ini: you send to its rxPort and receive on its txPort. It does not hold the bridge's own address.",
      dmrId && "The DMR ID is the bridge's. Change it if it is not yours."
    )
  ];
};

const readClient = ({ settings }) => {
  const host = settings.get('ipaddress');
  const dmrId = settings.get('subscriberid');
  const slot = settings.get('slot');
  const start = [settings.get('defaultserver'), slot && `slot ${slot}`]
    .filter(Boolean)
    .join(', ');
  return finding(
    {
      ...BRIDGE,
      host: unlessStock(host, STOCK_HOST),
      port: settings.get('usrptxport')?.split(',')[0],
      usrpRxPort: settings.get('usrprxport'),
      callerId: settings.get('mycall'),
      dmrId: unlessStock(dmrId, STOCK_SUBSCRIBER_ID)
    },
    host === STOCK_HOST &&
      `${host} is only the file's placeholder. Enter the bridge's address.`,
    dmrId === STOCK_SUBSCRIBER_ID &&
      `${dmrId} is only the file's placeholder. Enter your own DMR ID.`,
    start &&
      `The file starts on ${start}. Fullquiet shows the mode that the bridge reports; change it under Talkgroups.`
  );
};

/** A client's file, so its ports are already the right way round. */
export const readPyUc = sections =>
  sections
    .filter(({ settings }) =>
      ['usrptxport', 'mycall', 'subscriberid'].some(key => settings.has(key))
    )
    .map(readClient);
