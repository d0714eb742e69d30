import { asService } from '../../_shared/database.js';
import { removeFiles } from '../../_shared/files.js';

export default {
  forgetOldRequests: () => asService('forget_old_requests'),
  removeUnusedFiles: async () => removeFiles(await asService('unused_files')),
  removeUnusedRoomPhotos: async () =>
    removeFiles(await asService('unused_room_photos'), 'room-photos'),
};
