-- Up Migration

-- One row per device that has spent its free conversion. The row is deleted at ends_at.
CREATE TABLE free_slots (
  device_id uuid PRIMARY KEY,
  id bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  batch_id uuid,
  page_count integer NOT NULL CHECK (page_count >= 0),
  ends_at timestamptz NOT NULL
);

-- Logged, unlike the job's data, so that a job can be refunded after a database crash.
CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  -- A job that is started again gets a new run_id, so a task of its earlier run changes nothing.
  run_id bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  device_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'processing' CHECK (status IN ('processing', 'done', 'failed')),
  error_code text,
  page_count integer NOT NULL,
  -- The free_slots.id to refund. Null for a premium, delivered or refunded job.
  refundable_slot_id bigint,
  -- The deadline while processing, then the end of retention.
  expires_at timestamptz NOT NULL
);

-- UNLOGGED tables reach neither the write-ahead log nor a replica.
CREATE UNLOGGED TABLE job_pages (
  run_id bigint REFERENCES jobs (run_id) ON DELETE CASCADE,
  page_index integer,
  jpeg bytea,
  recognized_json text,
  PRIMARY KEY (run_id, page_index),
  CHECK ((jpeg IS NULL) <> (recognized_json IS NULL))
);

CREATE UNLOGGED TABLE job_results (
  run_id bigint PRIMARY KEY REFERENCES jobs (run_id) ON DELETE CASCADE,
  preview_json text NOT NULL,
  xlsx bytea NOT NULL
);

-- One row per live graphile-worker pool.
CREATE UNLOGGED TABLE heartbeats (
  pool_id text PRIMARY KEY,
  pages_per_second double precision NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Without STATISTICS 0, ANALYZE copies sample values into pg_statistic, where they outlive the rows.
-- EXTERNAL storage skips the compression of values that are read once.
ALTER TABLE free_slots
  ALTER device_id SET STATISTICS 0,
  ALTER batch_id SET STATISTICS 0;
ALTER TABLE jobs
  ALTER id SET STATISTICS 0,
  ALTER device_id SET STATISTICS 0;
ALTER TABLE job_pages
  ALTER jpeg SET STATISTICS 0,
  ALTER jpeg SET STORAGE EXTERNAL,
  ALTER recognized_json SET STATISTICS 0,
  ALTER recognized_json SET STORAGE EXTERNAL;
ALTER TABLE job_results
  ALTER preview_json SET STATISTICS 0,
  ALTER preview_json SET STORAGE EXTERNAL,
  ALTER xlsx SET STATISTICS 0,
  ALTER xlsx SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE heartbeats, job_results, job_pages, jobs, free_slots;
