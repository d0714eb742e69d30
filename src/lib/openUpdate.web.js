export const openUpdate = () => window.location.reload();
