// The Android side of expo-keep-awake, whose tags outlive the activity that has the window.

const tags = new Set<string>();

export const android = { activity: { keepsScreenOn: false } as { keepsScreenOn: boolean } | undefined };

function currentActivity() {
  if (!android.activity) throw new Error("The current activity is no longer available");
  return android.activity;
}

export const keepAwake = {
  async activate(tag: string) {
    const activity = currentActivity();
    if (tags.size === 0) activity.keepsScreenOn = true;
    tags.add(tag);
  },
  async deactivate(tag: string) {
    const activity = currentActivity();
    if (tags.delete(tag) && tags.size === 0) activity.keepsScreenOn = false;
  },
};
