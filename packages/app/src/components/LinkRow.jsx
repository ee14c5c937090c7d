import { Glyph } from './Glyph.jsx';
import { Row } from './Row.jsx';

/** A row that leads somewhere. */
export const LinkRow = props => (
  <Row mark={<Glyph name="chevron-right" colour="quiet" />} {...props} />
);
