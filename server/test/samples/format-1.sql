-- A database as format 1 left it. Every later release must open it, so never edit it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.allowances (
    key_hash text NOT NULL,
    used integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.notices (
    swimmer_id text NOT NULL,
    record_id text NOT NULL,
    owner_id text NOT NULL,
    seq bigint NOT NULL
);
CREATE TABLE public.photos (
    id text NOT NULL,
    owner_id text NOT NULL,
    image bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.records (
    id text NOT NULL,
    kind text NOT NULL,
    owner_id text NOT NULL,
    swimmer_id text,
    meet_id text,
    version integer NOT NULL,
    seq bigint NOT NULL,
    edited_ms bigint NOT NULL,
    body json,
    deleted_at text,
    receipts json NOT NULL,
    displaced json
);
CREATE TABLE public.runs (
    owner_id text NOT NULL,
    run text NOT NULL,
    last_seq bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.shares (
    id text NOT NULL,
    swimmer_id text NOT NULL,
    owner_id text NOT NULL,
    viewer_email text NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.social_logins (
    secret_hash text NOT NULL,
    state text,
    verifier text NOT NULL,
    return_to text NOT NULL,
    email text,
    code_hash text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    plan text DEFAULT 'free'::text NOT NULL,
    plan_expires_at timestamp with time zone,
    trial_used boolean DEFAULT false NOT NULL,
    last_seq bigint DEFAULT 0 NOT NULL,
    last_run text DEFAULT ''::text NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '6834414d37c89e52af23d20ad19a246808ea72d5fa02f1070245afdb53e6fe0a', 1799222634183);
INSERT INTO public.allowances VALUES ('4mHgmh0OEekysTiyExbYEWKi3IV5DkQVHQbsLnK7Moo', 2, '2027-01-06 08:00:18.463+00');
INSERT INTO public.allowances VALUES ('5g_iqndFk4RFFlySAU2UJ06bBVSEKOVfuC7EolwUgGU', 1, '2027-01-07 07:00:18.639+00');
INSERT INTO public.notices VALUES ('swimmer-mia', 'meet-county', '0a330828-7399-4a94-9e0c-7661b39250f8', 1);
INSERT INTO public.records VALUES ('swimmer-mia', 'swimmer', '0a330828-7399-4a94-9e0c-7661b39250f8', 'swimmer-mia', NULL, 1, 2, 1799218818563, '{"id":"swimmer-mia","updatedAt":"2027-01-06T07:00:18.563Z","name":"Mia","birthYear":2013,"category":"female","ownerId":"0a330828-7399-4a94-9e0c-7661b39250f8"}', NULL, '[{"fingerprint":"mfG7aW6ULZIetwD6","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818563,"version":1}]', NULL);
INSERT INTO public.records VALUES ('meet-county', 'meet', '0a330828-7399-4a94-9e0c-7661b39250f8', NULL, NULL, 1, 3, 1799218818565, '{"id":"meet-county","updatedAt":"2027-01-06T07:00:18.565Z","name":"County Open","startDate":"2027-01-16","endDate":"2027-01-17","reminderLeadMin":15,"course":"SCM","timeZone":"Europe/London","ownerId":"0a330828-7399-4a94-9e0c-7661b39250f8"}', NULL, '[{"fingerprint":"DmZYlMtPXy7xsEPp","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818565,"version":1}]', NULL);
INSERT INTO public.records VALUES ('event-100-free', 'event', '0a330828-7399-4a94-9e0c-7661b39250f8', 'swimmer-mia', 'meet-county', 1, 4, 1799218818565, '{"id":"event-100-free","updatedAt":"2027-01-06T07:00:18.565Z","meetId":"meet-county","swimmerId":"swimmer-mia","stroke":"FR","distance":100,"startAt":"2027-01-16T10:20:00.000Z","callingRoomAt":"2027-01-16T10:00:00.000Z","ownerId":"0a330828-7399-4a94-9e0c-7661b39250f8"}', NULL, '[{"fingerprint":"bxh4d7_4n-qoJEWp","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818565,"version":1}]', NULL);
INSERT INTO public.records VALUES ('swim-kept', 'swim', '0a330828-7399-4a94-9e0c-7661b39250f8', 'swimmer-mia', NULL, 1, 5, 1799218818565, '{"id":"swim-kept","updatedAt":"2027-01-06T07:00:18.565Z","swimmerId":"swimmer-mia","stroke":"FR","distance":100,"course":"SCM","totalMs":65320,"source":"stopwatch","context":"training","swamAt":"2027-01-02T10:00:00.000Z","meetEventId":"event-100-free","splits":[{"distance":25,"cumulativeMs":15010},{"distance":50,"cumulativeMs":31500},{"distance":75,"cumulativeMs":48400},{"distance":100,"cumulativeMs":65320}],"ownerId":"0a330828-7399-4a94-9e0c-7661b39250f8","recordedBy":"0a330828-7399-4a94-9e0c-7661b39250f8"}', NULL, '[{"fingerprint":"4qSHJAmvg9cp42CW","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818565,"version":1}]', NULL);
INSERT INTO public.records VALUES ('goal-free', 'goal', '0a330828-7399-4a94-9e0c-7661b39250f8', 'swimmer-mia', NULL, 1, 7, 1799218818565, '{"id":"goal-free","updatedAt":"2027-01-06T07:00:18.565Z","swimmerId":"swimmer-mia","stroke":"FR","distance":100,"course":"SCM","targetMs":63000,"dueDate":"2027-06-01","ownerId":"0a330828-7399-4a94-9e0c-7661b39250f8"}', NULL, '[{"fingerprint":"fafV16LD5gkggH_N","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818565,"version":1}]', NULL);
INSERT INTO public.records VALUES ('plan-week', 'plan', '0a330828-7399-4a94-9e0c-7661b39250f8', 'swimmer-mia', NULL, 1, 8, 1799218818565, '{"id":"plan-week","updatedAt":"2027-01-06T07:00:18.565Z","swimmerId":"swimmer-mia","weekStart":"2027-01-04","sessions":[{"day":0,"focus":"Turns","sets":["8 x 50"],"done":false}],"ownerId":"0a330828-7399-4a94-9e0c-7661b39250f8"}', NULL, '[{"fingerprint":"K4LRofHQumJM8Ozu","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818565,"version":1}]', NULL);
INSERT INTO public.records VALUES ('swim-deleted', 'swim', '0a330828-7399-4a94-9e0c-7661b39250f8', 'swimmer-mia', NULL, 2, 9, 1799218818620, NULL, '2027-01-06T07:00:18.620Z', '[{"fingerprint":"il8TbziY2lFqP8AB","deviceId":"first-phone","baseVersion":0,"phoneMs":1799218818565,"version":1},{"fingerprint":"_RLEl5O6P06TnyFc","deviceId":"second-phone","baseVersion":1,"phoneMs":1799218818620,"version":2}]', NULL);
INSERT INTO public.runs VALUES ('0a330828-7399-4a94-9e0c-7661b39250f8', '5d0f6c1e-8a47-4c0b-9b52-3f1e7a6d2c90', 8);
INSERT INTO public.sessions VALUES ('_sgjy5_8oJJ1rJzY93yDUx2l9t9ENcFoU6LFZtCMhkw', '0a330828-7399-4a94-9e0c-7661b39250f8', '2027-01-06 07:00:18.506+00');
INSERT INTO public.sessions VALUES ('PXsXle2R1W42IkUfrwkOlYmCdY4uTP1fVu7LKSqBKAc', '64cba696-be06-4396-b616-b787c5ffaf29', '2027-01-06 07:00:18.548+00');
INSERT INTO public.shares VALUES ('2c7350cc-529a-4a45-b79e-5955a1cedf00', 'swimmer-mia', '0a330828-7399-4a94-9e0c-7661b39250f8', 'viewer@example.org', 'active', '2027-01-06 07:00:18.639+00');
INSERT INTO public.users VALUES ('64cba696-be06-4396-b616-b787c5ffaf29', 'viewer@example.org', '2027-01-06 07:00:18.548+00', 'free', NULL, false, 0, '');
INSERT INTO public.users VALUES ('0a330828-7399-4a94-9e0c-7661b39250f8', 'owner@example.org', '2027-01-06 07:00:18.506+00', 'trial', '2027-01-13 07:00:18.56+00', true, 9, 'b7e2a913-64d5-4f38-a1c7-90d4e5f8b326');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_swimmer_id_record_id_pk PRIMARY KEY (swimmer_id, record_id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_owner_id_run_pk PRIMARY KEY (owner_id, run);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.social_logins
    ADD CONSTRAINT social_logins_pkey PRIMARY KEY (secret_hash);
ALTER TABLE ONLY public.social_logins
    ADD CONSTRAINT social_logins_state_unique UNIQUE (state);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX notices_by_owner ON public.notices USING btree (owner_id);
CREATE UNIQUE INDEX one_share_a_viewer ON public.shares USING btree (swimmer_id, viewer_email);
CREATE INDEX records_by_meet ON public.records USING btree (meet_id) WHERE (meet_id IS NOT NULL);
CREATE INDEX records_by_owner ON public.records USING btree (owner_id, seq);
CREATE INDEX records_by_swimmer ON public.records USING btree (swimmer_id, seq);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX shares_by_owner ON public.shares USING btree (owner_id);
CREATE INDEX shares_by_viewer ON public.shares USING btree (viewer_email);
CREATE INDEX swimmers_by_owner ON public.records USING btree (owner_id) WHERE (kind = 'swimmer'::text);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.runs
    ADD CONSTRAINT runs_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
