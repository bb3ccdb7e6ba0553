import { EnergySheet } from './EnergySheet';
import { ExtendSheet } from './ExtendSheet';
import { MoveSheet } from './MoveSheet';
import type { DetailSheet, Placed } from './placed';
import { ReportSheet } from './ReportSheet';

interface DetailSheetsProps extends Placed {
  sheet: DetailSheet;
  onClose(): void;
}

export function DetailSheets({ sheet, ...props }: DetailSheetsProps) {
  switch (sheet) {
    case 'checkOut':
    case 'energy':
      return <EnergySheet {...props} />;
    case 'extend':
      return <ExtendSheet {...props} />;
    case 'report':
      return <ReportSheet {...props} opensOn="broken" />;
    case 'reportOccupied':
      return <ReportSheet {...props} opensOn="occupied" />;
    case 'dispute':
      return <ReportSheet {...props} opensOn="dispute" />;
    case 'move':
      return <MoveSheet {...props} />;
  }
}
