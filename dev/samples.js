// Made-up data for stories, screenshots and tests.

const LEVELS = {
  txGain: 0,
  rxGain: 0,
  autoReconnect: true,
  callerId: 'N0CALL'
};

const home = {
  ...LEVELS,
  name: 'Home node',
  protocol: 'iax2',
  host: 'node.example.org',
  port: 4569,
  username: 'n0call',
  password: 'Ex4mple',
  nodeNumber: '1999',
  codec: 'ulaw'
};

const bridge = {
  ...LEVELS,
  name: 'DMR bridge',
  protocol: 'usrp',
  host: 'dvs.example.org',
  port: 34001,
  usrpRxPort: 32001,
  usrpPeer: 'bridge',
  dmrId: '1234567'
};

export const SAMPLE_ACCOUNTS = {
  home,
  bridge,
  club: { ...home, name: 'Club repeater', nodeNumber: '1998' },
  plain: { ...bridge, name: 'Shack audio', usrpPeer: 'plain' },
  longest: {
    ...home,
    name: 'Wide Area Emergency Repeater Hub',
    host: 'wide-area-emergency-repeater-hub.nodes.example.org',
    username: 'n0call-mobile-in-the-second-car',
    callerId: 'VE3/N0CALL MOBILE ON THE WAY TO THE FAIR',
    nodeNumber: '3001234'
  }
};

export const SAMPLE_MACROS = [
  { label: 'Status', digits: '*70' },
  { label: 'Time', digits: '*722' },
  { label: 'Club hub', digits: '*3 1998' },
  { label: 'Sunday evening net 2', digits: '*1 1998 *1 1996 *3 1997 *70 *722' }
];

export const SAMPLE_DIRECTORY = `1996|N2CALL|Parrot|Anytown, ST
1997|N3CALL|Sunday net|Springfield, ST
1998|N1CALL|Club hub|Anytown, ST
2345|N4CALL|147.000 + with a description that goes on for far longer than any screen|Lake Example, ST
`;

export const SAMPLE_TALKGROUPS = `4000|||Unlink
91|||World-wide
93|||North America
3100|||Nationwide bridge
`;

export const SAMPLE_EMAIL =
  'Hi! Server: node.example.org (port 4570). Node # 1999. User name - n0call. Password: Ex4mple!9. Callsign: N0CALL';

export const SAMPLE_IAX_CONF = `[n0call-m](iaxclient)
secret = Ex4mple#1
[n1call](iaxclient)
secret = Ex4mple#2
`;
