export * from './ui/DutyButton';
export * from './ui/OffDutyStrips';
