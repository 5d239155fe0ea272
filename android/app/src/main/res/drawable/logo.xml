<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/brand"
        android:pathData="M6.5,0 h11 a6.5,6.5 0 0 1 6.5,6.5 v11 a6.5,6.5 0 0 1 -6.5,6.5 h-11 a6.5,6.5 0 0 1 -6.5,-6.5 v-11 a6.5,6.5 0 0 1 6.5,-6.5 z" />
    <path
        android:pathData="M17.6,7.4 H10 a2.3,2.3 0 0 0 0,4.6 h4 a2.3,2.3 0 0 1 0,4.6 H6.4 M15.4,5 l2.4,2.4 l-2.4,2.4 M8.6,14.2 l-2.4,2.4 L8.6,19"
        android:strokeWidth="1.9"
        android:strokeColor="@color/background"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
