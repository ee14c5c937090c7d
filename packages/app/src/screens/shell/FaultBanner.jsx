import { Banner } from '../../components/Banner.jsx';

export const FaultBanner = ({ fault: { title, advice, said }, ...banner }) => (
  <Banner
    testID="fault"
    title={title}
    text={advice}
    small={said && `The node said: ${said}`}
    {...banner}
  />
);
