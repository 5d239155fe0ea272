<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:pivotX="12"
        android:pivotY="12"
        android:scaleX="0.66"
        android:scaleY="0.66">
        <path
            android:pathData="M17.6,7.4 H10 a2.3,2.3 0 0 0 0,4.6 h4 a2.3,2.3 0 0 1 0,4.6 H6.4 M15.4,5 l2.4,2.4 l-2.4,2.4 M8.6,14.2 l-2.4,2.4 L8.6,19"
            android:strokeWidth="1.9"
            android:strokeColor="@color/background"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
