<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <group android:pivotX="12" android:pivotY="12" android:rotation="-7">
    <path
      android:pathData="M9,2.5h6a4,4 0,0 1,4 4v13a2,2 0,0 1,-2 2h-10a2,2 0,0 1,-2 -2v-13a4,4 0,0 1,4 -4z M5,10h14 M9,15.8l2,2 4,-4"
      android:strokeColor="#FFFFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
