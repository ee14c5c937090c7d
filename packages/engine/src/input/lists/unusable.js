export const NODE_ROW = /^\d+\|[^|\n]+\|[^|\n]*\|/m;

const KINDS = {
  directory: {
    name: 'a node directory',
    shape: NODE_ROW,
    example: '1999|N0CALL|146.520|Anytown'
  },
  favourites: {
    name: 'a favourites file',
    shape: /^\s*(?:label|cmd)s?\[\]/im,
    example: 'cmd[] = "rpt cmd %node% ilink 3 1999"'
  },
  talkgroups: {
    name: 'a talkgroup list',
    shape: /^[^|\n]+\|\|\||^\d+;[012];|^\[DMR\]/m,
    example: '91|||World-wide'
  }
};

const MISTAKES = [
  [/^\s*$/, 'That file is empty. Download or copy it again.'],
  [
    /^\s*<(?:!doctype|html|head|body|h1|\?xml)/i,
    'That is a web page, perhaps an error page, and not a list. Download the plain file again.'
  ],
  [
    /^(?:PK[^]{0,20}\0|%PDF|\{\\rtf)/,
    'That is a document or an archive, and not plain text. Pick the list itself.'
  ],
  [
    /\0/,
    'That file is not UTF-8 text. If it is UTF-16 ("Unicode"), save it again as UTF-8.'
  ]
];

/** Why a file held no good line, going by how it opens. */
export const explainUnusable = (kind, opening) => {
  const mistake = MISTAKES.find(([shape]) => shape.test(opening));
  if (mistake) return mistake[1];
  const wanted = KINDS[kind];
  const actual = Object.values(KINDS).find(({ shape }) => shape.test(opening));
  return actual && actual !== wanted
    ? `That looks like ${actual.name}, not ${wanted.name}.`
    : `No line of that file can be used. In ${wanted.name} they look like this: ${wanted.example}`;
};
