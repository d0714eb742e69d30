import { serveActions } from '../_shared/http.js';
import { pdf } from './pdf.js';

serveActions({ pdf });
