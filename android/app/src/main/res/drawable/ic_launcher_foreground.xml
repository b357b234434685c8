<!-- Written by scripts/icons.mjs from assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.613" android:scaleY="0.613">
    <path
      android:fillAlpha="0.55"
      android:fillColor="#5FE0B7"
      android:fillType="evenOdd"
      android:pathData="M22.5 24h17a3.5 3.5 0 0 1 0 7h-17a3.5 3.5 0 0 1 0 -7Z" />
    <path
      android:fillAlpha="0.75"
      android:fillColor="#5FE0B7"
      android:fillType="evenOdd"
      android:pathData="M29.5 34h16a3.5 3.5 0 0 1 0 7h-16a3.5 3.5 0 0 1 0 -7Z" />
    <path
      android:fillAlpha="1"
      android:fillColor="#5FE0B7"
      android:fillType="evenOdd"
      android:pathData="M36.5 44h11a3.5 3.5 0 0 1 0 7h-11a3.5 3.5 0 0 1 0 -7Z" />
    <path
      android:fillAlpha="1"
      android:fillColor="#5FE0B7"
      android:fillType="evenOdd"
      android:pathData="M56 42C56 35 60 31 66 31C70 31 73 33 75 36L97 38.5L75.5 41.5C74 45 73 47 73 52C73 65 63 73 50 75L38 88L39 77L28 78C42 70 55 58 56 42ZM68 36a1.7 1.7 0 1 0 .01 0Z" />
    <path
      android:fillAlpha="1"
      android:fillColor="#FF7A85"
      android:fillType="evenOdd"
      android:pathData="M75.5 41.5C74 45 73 47 73 52C73 53.5 72.9 54.8 72.6 56C66 55 63 50 64 45C67 42.5 71 41.5 75.5 41.5Z" />
  </group>
</vector>
