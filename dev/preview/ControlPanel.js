import {useEffect, useReducer} from 'react';
import {useWindowDimensions} from 'react-native';
import {buildEntitlement} from '~dev/builders';
import {buildLongTextData, buildSampleData} from '~dev/sampleData';
import FakeSwitches from './FakeSwitches';
import OutputLog from './OutputLog';

// The same width as in preview.css.
const MIN_WINDOW_WIDTH = 860;
const POLL_INTERVAL_MS = 1000;

const eraseDevice = () => {
  localStorage.clear();
  location.reload();
};

const ControlPanel = ({services, onSeedData}) => {
  const {width} = useWindowDimensions();
  // The fakes are plain objects that announce no change, so the panel polls them.
  const [pollCount, pollFakes] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(pollFakes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }

  return (
    <>
      <h2>Data</h2>
      <button onClick={() => onSeedData(buildSampleData(new Date()), buildEntitlement())}>
        Load samples
      </button>
      <button onClick={() => onSeedData(buildLongTextData(new Date()), buildEntitlement())}>
        Load long text
      </button>
      <button onClick={eraseDevice}>Erase device</button>
      <h2>Fakes</h2>
      <FakeSwitches services={services} onChange={pollFakes} />
      <OutputLog services={services} pollCount={pollCount} />
    </>
  );
};

export default ControlPanel;
