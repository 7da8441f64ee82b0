export const MAX_LAMPS = 1000;
export const MAX_GROUPS = 200;
export const MAX_FILE_MB = 10;

export const MAX_GROUP_NAME = 30;
export const MAX_LAMP_NAME = 100;
export const MAX_TEXT_FROM_LAMP = 64;
export const MAX_MESH_ADDRESS = 0xffff;

export const MAX_TIME_SEGMENTS = 4;
export const PHOTO_RUN_TIMES = 4;
export const MAX_NIGHT_MIN = 720;
export const MAX_BRIGHTNESS = 100;
export const MINUTES_PER_DAY = 1440;

export const MAX_DRIFT_S = 60;

// Sized so that no stored value nears the 2 MB that Android can read back.
export const KEPT_LOG_ENTRIES = 2000;
export const KEPT_READINGS = 3;
export const KEPT_TESTS = 10;
export const KEPT_OWED_LEAVES = 2 * MAX_LAMPS;
export const KEPT_REMOVALS = 2 * (MAX_LAMPS + MAX_GROUPS);
export const KEPT_FORMER_HW_IDS = 3;
export const KEPT_OLDER_CHOICES = 4;
export const KEPT_SENT_VALUES = 4;
export const KEPT_EARLIER_SCHEDULES = 5;
