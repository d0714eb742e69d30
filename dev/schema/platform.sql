-- The parts of Supabase that the product's SQL names. Both scratch databases start from them, so
-- they never show in the difference.
create schema extensions;
create schema auth;
create schema storage;
create extension pgcrypto with schema extensions;

create table auth.users (
  id uuid primary key,
  email varchar(255),
  email_confirmed_at timestamptz,
  encrypted_password varchar(255),
  confirmation_token varchar(255),
  confirmation_sent_at timestamptz,
  recovery_token varchar(255),
  raw_user_meta_data jsonb,
  created_at timestamptz
);
create table auth.sessions (id uuid primary key, user_id uuid);
create function auth.uid() returns uuid language sql stable as 'select null::uuid';
create function auth.jwt() returns jsonb language sql stable as 'select null::jsonb';

create table storage.buckets (
  id text primary key, name text, public boolean, file_size_limit bigint, allowed_mime_types text[]
);
create table storage.objects (
  id uuid primary key, bucket_id text, name text, owner_id text, metadata jsonb, created_at timestamptz
);
