const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  stages: 200,
  cards: 10_000,
  budgetSections: 200,
  budgetItems: 10_000,
  expensesPerItem: 500,
  staff: 50,
  clients: 3,
  projectsPerOwner: 1000,
  attachments: 20,

  stageDays: 365,
  shiftEarlierDays: 30,
  shiftLaterDays: 90,
  quantity: '1000000',
  money: '999999999.99',

  nameLength: 140,
  addressLength: 300,
  itemNameLength: 500,
  unitLength: 40,
  noteLength: 500,
  reasonMinLength: 3,
  reasonLength: 500,
  commentLength: 4000,
  messageLength: 4000,
  fileNameLength: 255,
  descriptionLength: 10_000,

  jsonBytes: MEGABYTE,
  estimateBytes: 5 * MEGABYTE,
  workbookBytes: 20 * MEGABYTE,
  importBytes: 20 * MEGABYTE,
  uploadBytes: 100 * MEGABYTE,
  picturePixels: 100_000_000,

  invitesPerDay: 50,
  invitesToPhonePerDay: 5,
  requestMs: 15_000,
  uploadStallMs: 15_000,
  uploadMs: 60 * 60_000,
};
