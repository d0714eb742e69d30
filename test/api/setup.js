import { disconnect, emptyCentre } from '../../dev/lib/database.js';

jest.setTimeout(120_000);
beforeEach(emptyCentre);
afterAll(disconnect);
