/** The centre's terms, as any text can name them: `{{cancelHours}}`. The database applies them. */
export const TERMS = {
  cancelHours: 48,
  windowDays: 90,
  holdMinutes: 15,
  offerHours: 24,
  freeExitDays: 7,
  lockMinutes: 15,
};

const AM = ['08:00', '12:30'];
const PM = ['13:30', '18:00'];

export const SLOT_HOURS = { AM: AM.join('–'), PM: PM.join('–'), DAY: `${AM[0]}–${PM[1]}` };
