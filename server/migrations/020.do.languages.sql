-- The app reports any other language. `locale` stays the phone's regional format.
ALTER TABLE users ADD COLUMN language VARCHAR(8) CHARACTER SET ascii NOT NULL DEFAULT 'en';
