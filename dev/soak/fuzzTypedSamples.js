export const FIELD_TEXTS = {
  name: ['Home node'],
  protocol: ['IAX2', 'usrp'],
  host: ['http://Node.Example.ORG./a/', 'node.local:4570', '192,0,2,7', '2345'],
  port: [' 4569 ', '4569/udp', 'UDP :4569'],
  username: ['n0call-m'],
  password: ['Ex4mple p#ss=@:/'],
  nodeNumber: ['Node #1999', '*31999', 'EchoLink 1234'],
  callerId: ['VE3/NØCALL mobile', '"N0CALL" <0>'],
  codec: ['µ-law', 'gsm'],
  usrpRxPort: ['32001'],
  usrpPeer: ['bridge'],
  dmrId: ['123 4567', '123456701'],
  txGain: ['+6 dB'],
  rxGain: ['-2,5'],
  autoReconnect: ['yes'],
  label: ['Club hub'],
  digits: ['*3 1999', '*a1'],
  pttTimeoutSec: ['180 s', '3:00'],
  intentAction: ['com.example.PTT'],
  body: ['QSY 2, à bientôt']
};

export const DIAL_TEXTS = [
  'TG 31,665',
  '123 4567#',
  'ref001 c',
  'n0call b',
  'ysf.example.org:42000',
  '*BM',
  'unlink'
];

export const PASTES = [
  '[general]\nbindport = 4570\nregister => 1999:Ex4mple@register.example.org',
  '[n0call-m](iaxclient)\nsecret = Ex4mple#1 ; phone\ncallerid = "N0CALL" <0>',
  '> [iaxrpt]\r\n> type=user\r\n> secret=Ex4mple\r\n> allow=gsm\r\n> host=dynamic',
  '[AMBE_AUDIO]\ngatewayDmrId = 7654321\n[USRP]\ntxPort = 32001\nrxPort = 34001',
  '[DEFAULTS]\nmyCall = N0CALL\nipAddress = dvs.example.org\nusrpTxPort = 1,2',
  'rxchannel = USRP/192.0.2.10:34001:32001',
  'iax:n0call:Ex%34mple@node.example.org:4570/1999?iax-client',
  'IAX2/n0call:Ex4mple@node.example.org/1999',
  '1999 = radio@node.example.org:4569/1999,NONE',
  'IAX 1999 node.example.org 4569 n0call Ex4mple',
  'Host\tNode\tUsername\tPassword\nnode.example.org\t1999\tn0call\tEx4mple',
  'Hi! Server: node.example.org (port 4570). Node # 1999. User name - n0call. Password: “Ex4mple!9”. 73, admin@example.org'
];

export const LIST_FILES = {
  directory: [
    '1999|N0CALL|146.520 simplex|Anytown, ST\n1998|N1CALL|<None>|Zürich|CH\n',
    'NODE|CALL|INFO|LOCATION\r\n1997|N2CALL\r\n440.000|Anytown\r\n; the end'
  ],
  favourites: [
    '[general]\nlabel[] = "Hub 1999"\ncmd[] = "rpt cmd %node% ilink 3 1999"\n',
    '[1998]\nlabel[] = Time ; spoken\ncmd[] = "rpt fun %node% *722"\n',
    'label[] = "Stay"\ncmd[] = "rpt cmd %node% ilink 13 1997"\ncmd[] = status'
  ],
  talkgroups: [
    '4000|||Unlink\n91|||91 World-wide\n9990|||Parrot\n',
    'disconnect|||Unlink\nysf.example.org:42000|||Example\n',
    '# Comment\n91;0;WORLD-WIDE;TG91\n9990;2;PARROT;TG9990',
    '[DSTAR]\nUnlink = "       U" ; first\nOne = REF999CL\n[MACROS]\nBM = *BM'
  ]
};

export const QUERIES = ['1999', 'n0call any', 'world', '#91'];
