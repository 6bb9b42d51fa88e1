export * from '../../../dev/automation/touch';
