const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The schemas and date helpers that the app shares with the functions.
config.watchFolders.push(path.join(__dirname, '../supabase/functions/_shared'));

module.exports = config;
