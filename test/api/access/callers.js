export const EVERYONE = ['signedOut', 'owner', 'other', 'staff'];
export const SIGNED_IN = ['owner', 'other', 'staff'];
export const OWNER_AND_STAFF = ['owner', 'staff'];
export const OWNER = ['owner'];
export const STAFF = ['staff'];
export const SERVER_ONLY = [];
