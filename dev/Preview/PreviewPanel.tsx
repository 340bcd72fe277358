import {useEffect, useReducer} from 'react';
import ClockControls from './ClockControls';
import DeviceControls from './DeviceControls';
import TestLogins from './TestLogins';

interface Props {
  apiUrl: string;
}

export default function PreviewPanel({apiUrl}: Props) {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => window.preview.subscribe(forceRender), []);
  return (
    <>
      <TestLogins apiUrl={apiUrl} />
      <ClockControls apiUrl={apiUrl} />
      <DeviceControls />
    </>
  );
}
