-- Up Migration

-- Any role can listen, and a job's id gives access to its result, so only its first digits are sent.
CREATE FUNCTION notify_job_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('job_changes', left(id::text, 8)) FROM jobs WHERE run_id = OLD.run_id;
  RETURN coalesce(NEW, OLD);
END
$$;

-- BEFORE, so that a deleted job is still found. The notification is sent at the commit.
CREATE TRIGGER notify_job_change BEFORE UPDATE OF status OR DELETE ON jobs
  FOR EACH ROW EXECUTE FUNCTION notify_job_change();

CREATE TRIGGER notify_job_change BEFORE UPDATE ON job_pages
  FOR EACH ROW EXECUTE FUNCTION notify_job_change();

-- Down Migration

DROP FUNCTION notify_job_change CASCADE;
