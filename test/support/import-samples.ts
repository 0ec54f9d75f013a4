/** Invented rows in each app's layout. */
export const IMPORT_SAMPLES = {
  openScale2: `"biceps","bone","chest","comment","dateTime","fat","hip","lbm","muscle","neck","visceralFat","waist","water","weight"
0.0,2.6,0.0,"","2024-03-14 07:05",27.5,98.0,0.0,33.1,0.0,6.0,77.5,51.2,66.4
0.0,0.0,0.0,"","2024-03-15 07:15",0.0,0.0,0.0,0.0,0.0,0.0,0.0,0.0,66.1`,
  openScale3: `DATE,TIME,BMI,BODY_FAT,BONE,COMMENT,MUSCLE,WATER,WEIGHT
2024-03-14,07:05:11.250,24.4,16.0,2.6,,30.0,34.0,64.0
2024-03-15,07:15,24.3,,,,,,63.7`,
  withings: `Date,"Weight (kg)","Fat mass (kg)","Bone mass (kg)","Muscle mass (kg)","Hydration (kg)",Comments
"2024-03-16 19:20:00",79.6,,,,,
"2024-03-15 07:15:30",80.2,20.1,3.1,57.0,44.1,"Late, tired"
"2024-03-14 07:05:11",80.0,20.0,3.1,56.9,44.0,`,
  renpho2020: `Time of Measurement,Weight,BMI,Body Fat,Fat-free Body Weight,Protein,BMR,Metabolic Age
"March 14, 2020 7:05:11 pm",70.0kg,24.2,25.0%,52.5kg,18.0%,1504kcal,31
"March 2, 2020 12:10:00 am",70.4kg,24.3,--,--,--,--,--`,
  renpho2026: `Date, Time, Optimal Weight(kg), Weight(kg),Body Fat(%),Fat-Free Mass(kg)
03/04/2026,06:10:00,60.0,71.25,24.0,54.15
05/04/2026,06:20:00,60.0,71.05, --, --`,
  zepp: `time,weight,height,bmi,fatRate,bodyWaterRate,boneMass,metabolism,muscleRate,visceralFat
2024-03-14 11:05:11+0000,82.3,181.0,25.1,21.0,54.2,3.3,1710.0,61.7,9.0
2024-03-14 11:09:40+0000,57.2,160.0,22.3,null,null,0.0,0.0,0.0,0.0`,
  eufy: `Time,Family Members,WEIGHT (lbs),BMI,BODY FAT %,MUSCLE MASS (lbs),MUSCLE MASS %,WATER
2024-03-14 07:05:11, Maya ,150.0,24.9,30.000000,99.0,66.000000,49.000000
2024-03-14 07:09:00,Guest,180.5,25.0,0.000000,0.000000,0.000000,0.000000`,
  garmin: `Time,Weight,Change,BMI,Body Fat,Skeletal Muscle Mass,Bone Mass,Body Water,
" 15 Mar 2024",
19:40,176.0 lbs,0.4 lbs,25.0,22.5 %,72.0 lbs,--,--,
6:30 AM,175.6 lbs,0.2 lbs,24.9,--,--,--,--,
" 2024 Mar 14",
6:45 AM,175.4 lbs,--,24.9,--,--,--,--,`,
  fitbit: `Body
Date,Weight,BMI,Fat
"2024-03-14","70.5","24.1","0"
"2024-03-15","70.5","24.1","0"
"2024-03-16","70.1","24.0","22.5"
"2024-03-17","70.5","24.1","0"

Foods
Date,Calories In
"2024-03-14","250"`,
  samsung: `com.samsung.health.weight,6300001,12
start_time,height,weight,time_offset,body_fat,total_body_water
2024-03-14 22:30:00.120,170.0,68.5,UTC+0900,24.5,37.8,
2024-03-16 01:15:00.000,170.0,68.2,UTC-0330,,,`,
  googleFit: `Date,Low latitude (deg),Step count,Average weight (kg),Max weight (kg)
2024-03-14,51.5,4200,,
2024-03-15,51.5,9100,72.30000305175781,72.5`,
  strong: `Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;RPE;Distance;Distance Unit;Seconds;Notes;Workout Notes
2024-03-14 18:00:00;Push;Bench Press (Barbell);W;100;lbs;10;;;;0;;
2024-03-14 18:00:00;Push;Bench Press (Barbell);Rest Timer;0;lbs;0;;;;90;;
2024-03-14 18:00:00;Push;Bench Press (Barbell);1;62.5;kg;8.0;;;;0;;
2024-03-14 18:00:00;Push;Sandbag Dip (Assisted);1;20;kg;6;;;;0;;
2024-03-14 18:00:00;Push;Plank;1;0;kg;0;;;;45;;`,
  strongGerman: `Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen
2024-03-14 18:00:00,Beine,300h 5min,Kniebeuge,1,80.0,5,0,0,
2024-03-14 18:00:00,Beine,300h 5min,Kniebeuge,2,82.5,5,0,0,`,
  hevy: `"title","start_time","end_time","exercise_title","set_index","set_type","weight_lbs","reps","duration_seconds"
"Pull 💪","14 Mar 2024, 18:00","14 Mar 2024, 19:00","Deadlift (Barbell)",0,"warmup",135,5,
"Pull 💪","14 Mar 2024, 18:00","14 Mar 2024, 19:00","Deadlift (Barbell)",1,"normal",227.5,3,`,
  fitNotes: `Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment
2024-03-14,Towel Curl,Biceps,12.5,kgs,12,,,,
2024-03-15,Hill Repeats,Cardio,,,,3.0,km,0:20:30,`,
  myFitnessPal: `Date,Meal,Calories,Fat (g),Carbohydrates (g),Protein (g),Note
2024-03-14,Dinner,1420.5,50.0,180.5,60.0,
2024-03-15,Elevenses,210.0,8.0,30.0,4.5,`,
  cronometer: `Day,Time,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Fat (g),Protein (g),Category
2024-03-14,7:30 AM,Breakfast,"Oats, rolled",50.00 g,190.00,28.00,33.00,3.50,6.50,Cereals
2024-03-14,7:30 AM,Breakfast,Crème fraîche,1.00 spoon,45.00,,,4.50,0.40,Dairy`,
  daylio: `full_date,date,weekday,time,mood,activities,note_title,note
2024-03-15,15. März,Freitag,9:05 PM,rad,"friends | cinema","Night out","So <b>good</b><br>again &amp; again"
2024-03-14,14. März,Donnerstag,08:10,wobbly,"","",""`,
  loop: `Date,Floss,Pages,
2024-03-16,YES_MANUAL,30000,
2024-03-15,YES_AUTO,5000,
2024-03-14,2,UNKNOWN,`,
  weights: `Date,Weight
2024-03-14,154.5
2024-03-15,154.0`,
};

export const LOOP_HABIT_LIST = `Position,Name,Type,FrequencyNumerator,Target Type,Target Value,Archived?
001,Floss,YES_NO,1,,,true
002,Pages,NUMERICAL,1,AT_LEAST,10.0,false`;

/** A Withings file of `rowCount` weigh-ins, an hour apart. */
export function buildWeightCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const time = new Date(Date.UTC(2012, 0, 1, index)).toISOString();
    return `${time},${70 + (index % 50) / 10},17.5`;
  });
  return ['Date,Weight (kg),Fat mass (kg)', ...rows].join('\n');
}

export function toFile(content, name = 'export.csv') {
  return { name, bytes: Buffer.from(content) };
}
