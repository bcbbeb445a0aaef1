export const DISCLAIMER =
  'Switchyard is independent of IEEE, IEC, NFPA, NERC and every other standards body. Code references are for study ' +
  'only. In the field, follow the current editions and your employer’s procedures.';
