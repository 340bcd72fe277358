import {useStore} from 'zustand';
import type {DataExportState} from '../Services/dataExportService';
import {useServices} from './useServices';
import {useMember} from './useViewer';

interface DataExport {
  state: DataExportState;
  startExport(): void;
  cancelExport(): void;
}

export function useDataExport(): DataExport {
  const {dataExport} = useServices();
  const member = useMember();
  return {
    state: useStore(dataExport.store),
    startExport: () => dataExport.startExport(member),
    cancelExport: dataExport.cancelExport,
  };
}
