export const settings = {
  supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim(),
  supabaseKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim(),
  functionsRegion: process.env.EXPO_PUBLIC_SUPABASE_REGION?.trim(),
};

export const missingSettings = [
  !/^https?:\/\/./.test(settings.supabaseUrl) && 'EXPO_PUBLIC_SUPABASE_URL',
  !settings.supabaseKey && 'EXPO_PUBLIC_SUPABASE_ANON_KEY',
].filter(Boolean);
